import { useState } from 'react';
import AppText from '../../components/AppText';
import CheckRow from '../../components/forms/CheckRow';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { AUCTIONS } from '../../constants/auctions';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';

const DEFAULT_AUCTIONS = AUCTIONS.filter((auction) => auction.isDefault);
const EXTRA_BARNS = AUCTIONS.filter((auction) => !auction.isDefault && !auction.isSummary);
const SUMMARIES = AUCTIONS.filter((auction) => auction.isSummary);

export default function BarnsScreen() {
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  // Holds the choice while it is saved, so that a second quick tap does not undo the first.
  const [pendingIds, setPendingIds] = useState(null);
  const enabledIds = pendingIds ?? settings.extraAuctions;

  async function setAuctionEnabled(auctionId, isEnabled) {
    const otherIds = enabledIds.filter((id) => id !== auctionId);
    const extraAuctions = isEnabled ? [...otherIds, auctionId] : otherIds;
    setPendingIds(extraAuctions);
    await updateSettings({ extraAuctions });
    setPendingIds((currentIds) => (currentIds === extraAuctions ? null : currentIds));
  }

  function renderCheckRow({ id, name, location }) {
    return (
      <CheckRow
        key={id}
        title={name}
        subtitle={location}
        isChecked={enabledIds.includes(id)}
        onChange={(isEnabled) => setAuctionEnabled(id, isEnabled)}
      />
    );
  }

  return (
    <Screen>
      <ListCard title="Always shown">
        {DEFAULT_AUCTIONS.map(({ id, name, location }) => (
          <ListRow key={id} title={name} subtitle={location} />
        ))}
      </ListCard>
      <ListCard title="More barns">{EXTRA_BARNS.map(renderCheckRow)}</ListCard>
      <ListCard title="Weekly summaries">{SUMMARIES.map(renderCheckRow)}</ListCard>
      <AppText variant="caption">
        A summary covers a week of a state’s barns. Rimrock never adds it to those barns’ own sales.
      </AppText>
    </Screen>
  );
}
