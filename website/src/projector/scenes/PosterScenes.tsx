import { formatDate, listInWords } from '@slam/rules';

import { logoUrl } from '../../common/request';
import { FitText } from '../fit/FitText';

type LogoProps = { logoId: string | null };

function Logo({ logoId }: LogoProps) {
  return logoId ? <img class="logo" src={logoUrl(logoId)} alt="Logo" /> : null;
}

type TitleProps = LogoProps & { name: string; date: string; hosts: string[] };

export function TitleScene({ name, date, hosts, logoId }: TitleProps) {
  return (
    <div class="poster title">
      <Logo logoId={logoId} />
      <FitText as="h1">{name}</FitText>
      <FitText class="credits">
        {hosts.length > 0 && <p class="hosts">Hosted by {listInWords(hosts)}</p>}
        <p>{formatDate(date, 'long')}</p>
      </FitText>
    </div>
  );
}

export function BreakScene({ logoId }: LogoProps) {
  return (
    <div class="poster break">
      <Logo logoId={logoId} />
      <FitText as="h1">Break</FitText>
    </div>
  );
}
