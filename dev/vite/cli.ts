import {parseArgs} from 'node:util';
import {runCommand} from '../../scripts/lib/runCommand';
import {startDevelopmentServer, startProductionServer} from './servers';

runCommand(async () => {
  const {values} = parseArgs({
    options: {production: {type: 'boolean'}, host: {type: 'string'}, port: {type: 'string'}},
  });
  const options = {host: values.host, port: values.port ? Number(values.port) : undefined};
  const server = await (values.production
    ? startProductionServer(options)
    : startDevelopmentServer(options));
  server.printUrls();
});
