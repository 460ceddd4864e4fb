import type { ReactNode } from 'react';

import { repairOverwrite } from '@/actions/save/repairOverwrite';
import { useSaveRecoveryStore } from '@/stores/saveRecovery.store';

import { Button } from '../Button';
import { RecoveryCard } from '../home/RecoveryCard';
import { useServices } from '../ServicesContext';

export const InterruptedOverwriteCards = (): ReactNode => {
  const services = useServices();
  const overwrites = useSaveRecoveryStore((state) => state.interruptedOverwrites);
  return overwrites.map(({ saveId, target }) => (
    <RecoveryCard
      key={saveId}
      icon="content-save-alert-outline"
      title={`Saving ${target.displayName} was interrupted`}
      subtitle="The file may not open until you choose. Both versions are safe on this phone."
    >
      <Button
        isCompact
        label="Restore original"
        onPress={() => void repairOverwrite(services, saveId, 'restore')}
      />
      <Button
        isCompact
        label="Finish saving"
        variant="primary"
        onPress={() => void repairOverwrite(services, saveId, 'finish')}
      />
    </RecoveryCard>
  ));
};
