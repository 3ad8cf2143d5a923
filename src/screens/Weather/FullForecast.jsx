import Card from '../../components/Card';
import CalfColdRiskCard from './CalfColdRiskCard';
import ConditionsHero from './ConditionsHero';
import MissingForecastCard from './MissingForecastCard';
import MoistureOutlook from './MoistureOutlook';
import NamedPeriodsCard from './NamedPeriodsCard';
import TemperatureChartCard from './TemperatureChartCard';

/** Every card of one location. The hourly cards, the `alerts` element and the named periods fail separately. */
export default function FullForecast({ forecast, title, overline, alerts }) {
  const { snapshotSource, hours } = forecast;
  const hasHours = hours.length > 0;
  return (
    <>
      {hasHours ? (
        <ConditionsHero snapshot={snapshotSource.data} hour={hours[0]} overline={overline} />
      ) : (
        <MissingForecastCard source={snapshotSource} title={title} />
      )}
      {alerts}
      {hasHours ? (
        <>
          <CalfColdRiskCard hours={hours} />
          <Card>
            <MoistureOutlook hours={hours} />
          </Card>
          <TemperatureChartCard hours={hours} />
        </>
      ) : null}
      <NamedPeriodsCard source={forecast.namedPeriodsSource} periods={forecast.namedPeriods} />
    </>
  );
}
