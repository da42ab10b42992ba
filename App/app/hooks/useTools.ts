import { createContext, useContext } from 'react';
import type { i18n as I18n } from 'i18next';

import type { Api } from '@app/api/createApi';
import type { Speaker } from '@app/sound/speaker';
import type { Screens } from '@app/routes';
import type { DeviceServices } from '@app/services';

/** Runs tasks one after another. A task must not wait for its own queue. */
type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** What screens and thunks work with: the services, and what is built on them. */
export type Tools = DeviceServices & {
  api: Api;
  i18n: I18n;
  screens: Screens;
  speaker: Speaker;
  queues: { memos: Queue; microphone: Queue; venues: Queue };
};

export const ToolsContext = createContext<Tools | null>(null);

export default function useTools(): Tools {
  const tools = useContext(ToolsContext);
  if (!tools) throw new Error('useTools must be called inside <App>');
  return tools;
}
