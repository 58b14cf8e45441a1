/** @jsxImportSource preact */
import { LINK_LIFETIME_AFTER_CLOSING_DAYS } from '@drying/domain/limits';
import type { VNode } from 'preact';
import { HtmlPage } from './html-page';

export type Notice = 'expired' | 'not_found';

const NOTICES: Record<Notice, { title: string; message: string; iconPath: string }> = {
  expired: {
    title: 'Link expired',
    message: `A drying log stays online for ${LINK_LIFETIME_AFTER_CLOSING_DAYS} days after its job is closed. Ask the restoration company for the report as a PDF.`,
    iconPath: 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0M12 7v5l3 2',
  },
  not_found: {
    title: 'Link not found',
    message:
      'This link is incomplete or was turned off. Check that you copied all of it, or ask the restoration company for a new one.',
    iconPath: 'M4 11a7 7 0 1 0 14 0a7 7 0 1 0-14 0M16 16l5 5',
  },
};

const NOTICE_STYLES = `
body { display: grid; min-height: 100vh; padding: 16px; place-items: center; background: var(--background); }
main { max-width: 30rem; padding: 2.8rem 2rem; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); text-align: center; }
svg { width: 72px; height: 72px; padding: 18px; border-radius: 22px; background: var(--primaryTint); fill: none; stroke: var(--primary); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
h1 { margin: 1rem 0 0.4rem; font-size: 1.6rem; letter-spacing: -0.02em; }
p { font-size: 1.1rem; }
`;

export function NoticePage({ notice }: { notice: Notice }): VNode {
  const { title, message, iconPath } = NOTICES[notice];
  return (
    <HtmlPage title={title} styles={NOTICE_STYLES}>
      <main>
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <path d={iconPath} />
        </svg>
        <h1>{title}</h1>
        <p class="muted">{message}</p>
      </main>
    </HtmlPage>
  );
}
