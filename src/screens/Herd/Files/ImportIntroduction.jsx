import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import TaskFooter from './TaskFooter';

export default function ImportIntroduction({ task, onPickFile }) {
  const footer = (
    <TaskFooter task={task}>
      <Button
        label="Choose a CSV file"
        icon="folder-open-outline"
        isBusy={task.isPending}
        onPress={onPickFile}
      />
    </TaskFooter>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="document-text"
        title="Bring in the list you already keep"
        message="A calving book, a cow list or an export from herd software."
      />
      <ListCard>
        <ListRow icon="save" title="Save it as CSV" subtitle="In Excel: Save As, then CSV UTF-8." />
        <ListRow
          icon="pricetag"
          title="One row for each animal"
          subtitle="Only the tag is needed. Sex, date of birth, breed, dam, status and notes come too."
        />
        <ListRow
          icon="eye"
          title="Check it first"
          subtitle="You see what will be added, and what is left out and why."
        />
      </ListCard>
    </Screen>
  );
}
