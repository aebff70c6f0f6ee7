import { invalid, LIMITS } from '@slam/rules';

import { logoUrl } from '../../common/request';
import { useAction } from '../parts/useAction';
import type { SettingProps } from './settingProps';

export function LogoPicker({ api, show: { competition }, reload }: SettingProps) {
  const { busy, done, failure, run } = useAction();
  const { id, logoId } = competition;

  async function store(file?: File) {
    if (file && file.size > LIMITS.logoBytes) throw invalid({ logo: `${file.name} is larger than 2 MB.` });
    await api.send(file ? 'PUT' : 'DELETE', `/competitions/${id}/logo`, file);
    await reload();
  }

  function choose(input: HTMLInputElement) {
    const file = input.files?.[0];
    // Emptied, so that the same file can be chosen again after a failure.
    input.value = '';
    if (file) void run(() => store(file));
  }

  return (
    <div class="card">
      {logoId && <img class="logo" src={logoUrl(logoId)} alt="Current logo" />}
      {failure && <p role="alert">{failure.message}</p>}
      <div class="actions">
        <label class="button">
          {logoId ? 'Replace logo' : 'Choose logo'}
          <input
            type="file"
            accept="image/png,image/jpeg,image/webp"
            disabled={busy}
            onChange={({ currentTarget }) => choose(currentTarget)}
          />
        </label>
        {logoId && (
          <button class="button destructive" onClick={() => run(store)}>
            Remove logo
          </button>
        )}
        <span role="status">{busy ? 'Saving…' : done && 'Saved'}</span>
      </div>
    </div>
  );
}
