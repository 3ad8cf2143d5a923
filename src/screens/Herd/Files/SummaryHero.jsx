import AppText from '../../../components/AppText';
import HeroCard from '../../../components/HeroCard';
import { colors } from '../../../constants/theme';

export default function SummaryHero({ overline, value, detail }) {
  return (
    <HeroCard overline={overline}>
      <AppText variant="figureLarge" color={colors.inverseText}>
        {value}
      </AppText>
      {detail ? <AppText color={colors.inverseText}>{detail}</AppText> : null}
    </HeroCard>
  );
}
