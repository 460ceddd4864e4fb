import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { getTargetRange, getTargetReference } from '@/actions/photos/queueTargets';
import { formatCount } from '@/helpers/formatCount';
import { findPhotoAtTarget, type PhotoQueue } from '@/stores/photoQueueEvents';
import { colors, maxFontScales } from '@/theme/tokens';

import { Icon } from '../Icon';
import { useTargetLabel } from '../photos/useTargetLabel';

interface TargetBannerProps {
  queue: PhotoQueue;
}

interface CurrentTargetProps extends TargetBannerProps {
  targetIndex: number;
}

interface BannerTextProps {
  title: string;
  hint: string | null;
}

const BannerText = ({ title, hint }: BannerTextProps): ReactNode => (
  <View className="flex-1">
    <Text
      maxFontSizeMultiplier={maxFontScales.compact}
      numberOfLines={2}
      className="font-medium text-label text-text"
    >
      {title}
    </Text>
    {hint && (
      <Text
        maxFontSizeMultiplier={maxFontScales.compact}
        className="font-regular text-caption text-neutral-300"
      >
        {hint}
      </Text>
    )}
  </View>
);

const CurrentTarget = ({ queue, targetIndex }: CurrentTargetProps): ReactNode => {
  const label = useTargetLabel(queue.sheetId, getTargetRange(queue, targetIndex));
  const isRetake = findPhotoAtTarget(queue, targetIndex) !== undefined;
  return (
    <>
      <View className={`rounded-lg px-2.5 py-1.5 ${isRetake ? 'bg-warning' : 'bg-primary'}`}>
        <Text
          maxFontSizeMultiplier={maxFontScales.compact}
          className={`font-semibold text-body ${isRetake ? 'text-background' : 'text-text'}`}
        >
          {getTargetReference(queue, targetIndex)}
        </Text>
      </View>
      <BannerText
        title={label || `Photo ${targetIndex + 1}`}
        hint={isRetake ? 'Retake: the next shot replaces this one' : null}
      />
    </>
  );
};

const Completion = ({ queue }: TargetBannerProps): ReactNode => {
  const skippedCount = queue.targets.length - queue.photos.length;
  const isFilled = skippedCount === 0;
  return (
    <>
      <Icon name="check-circle" size={32} color={colors.accent} />
      <BannerText
        title={isFilled ? 'Every cell has a photo' : `${formatCount(skippedCount, 'cell')} skipped`}
        hint={isFilled ? 'Tap Done, or tap a photo to retake it' : 'Tap an empty cell to fill it'}
      />
    </>
  );
};

/** Names the cell that the next shot goes into, and what belongs there. */
export const TargetBanner = ({ queue }: TargetBannerProps): ReactNode => (
  <View
    accessible
    role="status"
    aria-live="polite"
    className="flex-row items-center gap-2.5 rounded-control bg-black/80 p-2.5"
  >
    {queue.currentTargetIndex === null ? (
      <Completion queue={queue} />
    ) : (
      <CurrentTarget queue={queue} targetIndex={queue.currentTargetIndex} />
    )}
  </View>
);
