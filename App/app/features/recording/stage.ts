/** What the big button does next: open the settings, record, stop or save. */
export type RecordStage = 'denied' | 'ready' | 'recording' | 'unsaved';

type Facts = { isRecording: boolean; isEmpty: boolean; isDenied: boolean };

export function stageOf({
  isRecording,
  isEmpty,
  isDenied,
}: Facts): RecordStage {
  if (isRecording) return 'recording';
  if (!isEmpty) return 'unsaved';
  return isDenied ? 'denied' : 'ready';
}
