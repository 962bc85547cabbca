import type { Membership } from '@inkfold/core/documents/membership';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { usePhoto } from '@/hooks/photos/usePhoto';
import { PAGE_RENDITION_SIZE } from '@/state/photos/PhotoCache';

import { Avatar } from '../ui/Avatar';

/** All renditions of a portrait are equal, so it shares the file of the stored issues. */
function Portrait({ circleId, photoKey }: { circleId: string; photoKey: string }) {
  const { data } = usePhoto(circleId, photoKey, PAGE_RENDITION_SIZE);
  if (data?.status !== 'available') return null;
  return (
    <Image
      testID="portrait"
      source={data.uri}
      cachePolicy="memory"
      recyclingKey={photoKey}
      style={[StyleSheet.absoluteFill, styles.portrait]}
    />
  );
}

/** A member's portrait. Their initial shows if they have none, and while it is not loaded. */
export function MemberAvatar({
  member,
  size,
}: {
  member: Pick<Membership, 'circleId' | 'userId' | 'displayName' | 'portrait'>;
  size?: number;
}) {
  const { circleId, userId, displayName, portrait } = member;
  return (
    <View aria-hidden>
      <Avatar userId={userId} name={displayName} size={size} />
      {portrait && <Portrait circleId={circleId} photoKey={portrait.key} />}
    </View>
  );
}

const styles = StyleSheet.create({ portrait: { borderRadius: RADIUS.pill } });
