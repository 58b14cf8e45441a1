/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import type { DryingLog } from '../drying-log';
import type { ReportImages } from '../render-report';

export interface SectionProps {
  log: DryingLog;
  images: ReportImages;
}

interface TitledProps {
  title: string;
  children: ComponentChildren;
}

/** Its heading stays on the page of its first child. */
export function Section({ title, detail, children }: TitledProps & { detail?: string }): VNode {
  return (
    <section>
      <header>
        <h2>{title}</h2>
        {detail && <p class="muted">{detail}</p>}
      </header>
      {children}
    </section>
  );
}

/** Titled content that no page break splits. */
export function Block({ title, children }: TitledProps): VNode {
  return (
    <div class="block unbreakable">
      <h3>{title}</h3>
      {children}
    </div>
  );
}

/** Two columns on paper and on a desktop, one on a phone. */
export function Grid({ children }: { children: ComponentChildren }): VNode {
  return <div class="grid">{children}</div>;
}
