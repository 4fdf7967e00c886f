export * from './DisclosureScreen';
