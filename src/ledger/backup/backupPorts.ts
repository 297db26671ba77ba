import type { Ports } from '../../ports';

export type BackupPorts = Pick<Ports, 'database' | 'files' | 'device' | 'archives' | 'documents'>;
