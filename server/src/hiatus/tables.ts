import type { HiatusReport } from '@tracker/core/api/hiatus';
import type { Generated, GeneratedAlways } from 'kysely';

export interface HiatusTables {
  hiatusReports: {
    id: GeneratedAlways<number>;
    seriesId: number;
    userId: string;
    evidenceUrl: string | null;
    state: Generated<HiatusReport['state']>;
    createdAt: Date;
    closedAt: Date | null;
  };
}
