export * from './model/acceptDisclosure';
