export * from './ProtectionScreen';
