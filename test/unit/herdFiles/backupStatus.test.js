import { isBackupOverdue } from '../../../src/domain/herd/backup/backupStatus';
import { createHerd } from '../../../src/domain/herd/records';
import { buildAnimal } from '../../fixtures/herdFixtures';

const TODAY = '2026-10-22';
const toTimestamp = (date) => date && `${date}T18:00:00.000Z`;

test.each([
  [false, 'added 29 days ago and never backed up', { added: '2026-09-23' }],
  [true, 'added 30 days ago and never backed up', { added: '2026-09-22' }],
  [false, 'unchanged since an old backup', { added: '2025-01-01', backup: '2025-02-01' }],
  [
    false,
    'first changed today after an old backup',
    { added: '2025-01-01', backup: '2025-02-01', edited: TODAY },
  ],
  [
    true,
    'changed 30 days ago, after the backup',
    { added: '2025-01-01', backup: '2025-02-01', edited: '2026-09-22' },
  ],
  [
    true,
    'treated 30 days ago and edited again today',
    { added: '2025-01-01', backup: '2025-02-01', treated: '2026-09-22', edited: TODAY },
  ],
  [false, 'added today with an old treatment', { added: TODAY, backup: '2025-02-01', treated: '2026-03-01' }],
])(
  'isBackupOverdue is %s for an animal %s',
  (expected, _name, { added, edited = added, treated, backup = null }) => {
    const animal = {
      ...buildAnimal({ treatments: treated ? [{ date: treated }] : [] }),
      createdAt: toTimestamp(added),
      updatedAt: toTimestamp(edited),
    };
    expect(isBackupOverdue(createHerd([animal]), toTimestamp(backup), TODAY)).toBe(expected);
  },
);
