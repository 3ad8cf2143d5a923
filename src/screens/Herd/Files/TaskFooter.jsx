import ErrorNotice from '../../../components/ErrorNotice';
import ProgressBar from '../../../components/ProgressBar';

/** The buttons that start a `task` from `useFileTask`, under its last error. Its progress replaces them. */
export default function TaskFooter({ task, children }) {
  if (task.progress) return <ProgressBar {...task.progress} />;
  return (
    <>
      <ErrorNotice message={task.errorMessage} />
      {children}
    </>
  );
}
