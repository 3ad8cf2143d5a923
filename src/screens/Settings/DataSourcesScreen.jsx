import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { DATA_SOURCE_GROUPS } from '../../constants/dataSources';
import { colors } from '../../constants/theme';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';

function buildPublicationGroup(forecastUrl) {
  const { host, origin } = new URL(forecastUrl);
  return { title: 'Forecast', sources: [{ name: host, usage: 'The weekly market forecast', url: origin }] };
}

export default function DataSourcesScreen() {
  const { appVersion, forecastUrl } = useServices().config;
  const openUrl = useOpenUrl();
  const groups = forecastUrl
    ? [...DATA_SOURCE_GROUPS, buildPublicationGroup(forecastUrl)]
    : DATA_SOURCE_GROUPS;

  return (
    <Screen>
      {groups.map(({ title, sources }) => (
        <ListCard key={title} title={title}>
          {sources.map(({ name, usage, url }) => (
            <ListRow
              key={name}
              role="link"
              title={name}
              subtitle={usage}
              trailing={<Icon name="open-outline" color={colors.action} />}
              onPress={() => openUrl(url)}
            />
          ))}
        </ListCard>
      ))}
      <AppText variant="caption" align="center">
        Rimrock {appVersion} is not a government app, and these agencies do not endorse it.
      </AppText>
    </Screen>
  );
}
