import type { ComponentChildren } from 'preact';
import { useEffect } from 'preact/hooks';

export type BackLink = { href: string; label: string };

type Props = { title: string; subtitle?: string; back?: BackLink; children?: ComponentChildren };

export function Page({ title, subtitle, back, children }: Props) {
  useEffect(() => {
    const before = document.title;
    document.title = `${title} · Slam Scoring`;
    return () => void (document.title = before);
  }, [title]);

  return (
    <div class="page">
      <header>
        {back && (
          <a class="back" href={back.href}>
            {back.label}
          </a>
        )}
        <h1>{title}</h1>
        {subtitle && <p class="subtitle">{subtitle}</p>}
      </header>
      {children}
    </div>
  );
}
