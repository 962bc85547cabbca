import { CreateCircleScreen } from './CreateCircleScreen';
import { InviteScreen } from './InviteScreen';
import { JoinScreen } from './JoinScreen';

export const circleScreens = {
  CreateCircle: CreateCircleScreen,
  Invite: InviteScreen,
  Join: JoinScreen,
};
