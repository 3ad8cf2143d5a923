import { useAnnouncement } from '../hooks/useAnnouncement';
import Notice from './Notice';

/** The `errorMessage` of `useAction` or `useForm`. Renders nothing while it is null. */
export default function ErrorNotice({ message }) {
  useAnnouncement(message);
  return message ? <Notice tone="danger" message={message} /> : null;
}
