import Badge from '../../../components/Badge';

const BADGE_STYLES = {
  NORMAL: { tone: 'action' },
  BORDERLINE: { tone: 'warning', variant: 'outline' },
  WARNING: { tone: 'warning' },
  CRITICAL: { tone: 'danger', variant: 'solid' },
};

export default function ShareLevelBadge({ level }) {
  return <Badge label={level} {...BADGE_STYLES[level]} />;
}
