import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import type { ComponentType, ReactElement } from 'react';
import { useSession } from '../sync';
import { EmptyState, Header, Screen } from '../ui';
import { useText } from './i18n';

/** For an agent who follows a link, or loses the role with the screen open. The server enforces it. */
export function forSupervisors(Guarded: ComponentType): () => ReactElement {
  return function SupervisorsOnly() {
    const t = useText();
    const isSupervisor = useSession((session) => session.isSupervisor);
    const workspaceName = useSession((session) => session.workspace.name);
    if (isSupervisor) return <Guarded />;

    return (
      <Screen header={<Header title={workspaceName} />}>
        <EmptyState icon={KeyIcon} title={t('supervisorsOnly')} message={t('askSupervisor')} />
      </Screen>
    );
  };
}
