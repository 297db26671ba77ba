import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { SectionHeading } from '../../ui/SectionHeading';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionHeading title={title} />
      <Card isList>{children}</Card>
    </>
  );
}
