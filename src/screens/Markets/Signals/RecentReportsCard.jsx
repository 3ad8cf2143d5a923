import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import DataTable from '../../../components/DataTable';
import { useOpenUrl } from '../../../hooks/useOpenUrl';

/** A table of the newest reports, with a button that opens USDA's latest document. */
export default function RecentReportsCard({ title, columns, rows, reportName, reportUrl }) {
  const openUrl = useOpenUrl();
  return (
    <Card>
      <CardHeader title={title} caption="$/cwt" />
      {rows.length > 0 ? <DataTable columns={columns} rows={rows} /> : null}
      <Button
        label={`Open ${reportName} report`}
        icon="open-outline"
        variant="outline"
        onPress={() => openUrl(reportUrl)}
      />
    </Card>
  );
}
