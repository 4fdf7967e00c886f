import './androidBehaviour';
import {createRoot} from 'react-dom/client';
import {BANK_PACK_FILE, createPackReader} from './bankPack';
import {PreviewPage} from './PreviewPage';
import {Simulator} from './Simulator';

declare global {
  interface Window {
    /** For the browser console, the screenshots and the benchmark. */
    simulator: Simulator;
  }
}

async function startPreview(): Promise<void> {
  const response = await fetch(BANK_PACK_FILE);
  window.simulator = new Simulator(createPackReader(await response.text()));
  createRoot(document.getElementById('root')!).render(<PreviewPage simulator={window.simulator} />);
}

startPreview();
