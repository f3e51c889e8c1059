import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Scale from 'lucide-react-native/icons/scale';
import Tags from 'lucide-react-native/icons/tags';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Member } from '../../../api';
import { ActionMenuSheet, IconButton } from '../../../components';
import { useCurrentUser } from '../../../store';
import { ReissuePassSheet } from '../../pass/ReissuePassSheet';
import { DeleteMemberSheet } from '../deletion/DeleteMemberSheet';
import { MemberAvatar } from '../MemberAvatar';
import { MemberDetailsSheet } from './MemberDetailsSheet';

interface MemberHeaderActionsProps {
  member: Member;
  onCollect: () => void;
}

/** The edit button and the menu of less frequent actions. */
export function MemberHeaderActions({
  member,
  onCollect,
}: MemberHeaderActionsProps): ReactElement {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'details' | 'delete' | 'pass' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isAdmin = useCurrentUser().role === 'admin';
  const isEditable = member.deletedAt === null;

  return (
    <>
      {isEditable && (
        <IconButton
          icon={Pencil}
          label="Edit member"
          onPress={() =>
            navigation.navigate('MemberForm', { memberId: member.id })
          }
        />
      )}
      <IconButton
        icon={Ellipsis}
        label="More actions"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenuSheet
        title={member.name}
        leading={<MemberAvatar member={member} />}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          {
            label: 'Personal details',
            description: 'E-mail, emergency contact and more',
            icon: IdCard,
            onPress: () => setOpenSheet('details'),
          },
          {
            label: 'Statement',
            description: 'The balance line by line, and adjustments',
            icon: Scale,
            onPress: () =>
              navigation.navigate('Statement', { memberId: member.id }),
          },
          isEditable && {
            label: 'Record a payment',
            icon: Wallet,
            onPress: onCollect,
          },
          isEditable &&
            member.status !== 'expired' && {
              label: 'Change or cancel plan',
              icon: Tags,
              onPress: () =>
                navigation.navigate('Membership', { memberId: member.id }),
            },
          isEditable &&
            member.email !== null && {
              label: 'Replace pass',
              description: 'For a lost phone or a shared QR code',
              icon: QrCode,
              onPress: () => setOpenSheet('pass'),
            },
          isEditable &&
            isAdmin && {
              label: 'Delete member',
              icon: Trash2,
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
        ]}
      />
      <DeleteMemberSheet
        member={member}
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
      />
      <ReissuePassSheet
        memberId={member.id}
        isVisible={openSheet === 'pass'}
        onClose={closeSheet}
      />
      <MemberDetailsSheet
        member={member}
        isVisible={openSheet === 'details'}
        onClose={closeSheet}
      />
    </>
  );
}
