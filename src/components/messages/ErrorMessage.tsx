import {Message} from '@/components/messages/Message';

export const ErrorMessage = ({error}: {error: string | undefined}) =>
  error === undefined ? null : <Message mood="bad" title={error} />;
