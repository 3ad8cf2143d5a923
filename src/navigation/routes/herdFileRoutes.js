import BackupScreen from '../../screens/Herd/Files/BackupScreen';
import ExportHerdScreen from '../../screens/Herd/Files/ExportHerdScreen';
import ImportAnimalsScreen from '../../screens/Herd/Files/ImportAnimalsScreen';

export const HERD_FILE_ROUTES = [
  { name: 'Backup', title: 'Backup', component: BackupScreen },
  { name: 'ImportAnimals', title: 'Import animals', component: ImportAnimalsScreen },
  { name: 'ExportHerd', title: 'Export as CSV', component: ExportHerdScreen },
];
