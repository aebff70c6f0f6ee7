import type { Round, Show } from '@slam/rules';

import type { Api } from '../api';

/** What a setting needs: the show as last read, and a way to read it again after saving. */
export type SettingProps = { api: Api; show: Show; reload: () => Promise<void> };
export type RoundSettingProps = SettingProps & { round: Round };
