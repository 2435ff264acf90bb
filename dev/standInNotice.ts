// The message that the dev shell shows when a stand-in takes the place of something visible.
import { createStore } from '@/src/state/createStore';

export const standInNotice = createStore<string | null>(null);
