import AppText from '../../../components/AppText';
import Figure from '../../../components/Figure';
import HeroCard from '../../../components/HeroCard';
import { colors } from '../../../constants/theme';
import { describeSexCounts } from '../../../domain/herd/work/loads';
import { formatNumber } from '../../../utils/formatNumbers';

/** The number of `animals`, and how many there are of each sex. */
export default function HeadCountCard({ overline, animals }) {
  return (
    <HeroCard overline={overline}>
      <Figure
        variant="figureLarge"
        value={formatNumber(animals.length)}
        unit="head"
        color={colors.inverseText}
      />
      {animals.length > 0 ? <AppText color={colors.inverseText}>{describeSexCounts(animals)}</AppText> : null}
    </HeroCard>
  );
}
