export * from './ScheduleEditorScreen';
