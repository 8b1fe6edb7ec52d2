import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { getAttachedImage, type AttachmentEntry } from '@/api/generated';
import { SHORT_LIVED_QUERY } from '@/api/queryClient';
import { Icon } from '@/components/Icon';
import { FullScreenModal } from '@/components/layout/FullScreenModal';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function PhotoTile({
  orderId,
  attachment,
}: {
  orderId: string;
  attachment: AttachmentEntry;
}): ReactNode {
  const { t } = useTranslation();
  const viewer = useDisclosure();
  const title = t(`photos.kinds.${attachment.kind}`);
  // Fetched like any other record, so no private photo stays in the phone's image cache.
  const query = useQuery({
    queryKey: ['attachment', attachment.id],
    queryFn: async () => readAsDataUri(await getAttachedImage(orderId, attachment.kind)),
    staleTime: Infinity,
    ...SHORT_LIVED_QUERY,
  });
  const source = query.data ? { uri: query.data } : undefined;

  return (
    <View className="max-w-[50%] flex-1">
      <Touchable onPress={viewer.open} className="gap-1">
        <View
          aria-hidden
          className="h-28 items-center justify-center overflow-hidden rounded-card border border-border bg-surface-variant"
        >
          {source ? (
            <Image source={source} className="h-full w-full" />
          ) : (
            <Icon name="image-outline" size={28} color="foreground-muted" />
          )}
        </View>
        <Text variant="caption" className="px-1">
          {title}
        </Text>
      </Touchable>
      {viewer.isOpen && (
        <FullScreenModal title={title} onClose={viewer.close}>
          {source ? (
            <Image aria-label={title} source={source} resizeMode="contain" className="flex-1" />
          ) : (
            <QueryFallback
              query={query}
              skeleton={
                <Skeleton>
                  <SkeletonBar className="m-4 h-96 rounded-card" />
                </Skeleton>
              }
            />
          )}
        </FullScreenModal>
      )}
    </View>
  );
}
