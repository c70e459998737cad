import { useChildren } from '../hooks/useFamily';
import { Avatar, AVATAR_TONES, type AvatarProps } from './Avatar';

/** For parents. Children take the colours in turn, so that siblings can be told apart. */
export function useChildTone(childId: string) {
  const place = useChildren().data?.findIndex(({ id }) => id === childId) ?? -1;
  return AVATAR_TONES[place % AVATAR_TONES.length] ?? 'neutral';
}

export function ChildAvatar(props: Omit<AvatarProps, 'tone'>) {
  return <Avatar {...props} tone={useChildTone(props.id)} />;
}
