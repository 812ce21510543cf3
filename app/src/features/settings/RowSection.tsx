import type { ReactNode } from 'react';
import { Card } from '../../ui/Card.tsx';
import { Section } from '../../ui/Section.tsx';

export function RowSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card isFlush>{children}</Card>
    </Section>
  );
}
