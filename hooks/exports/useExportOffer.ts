import type { Circle } from '@inkfold/core/documents/circle';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCircle } from '../circles/useCircles';

/**
 * Returns the row that offers a download before the circle's photos expire: the whole paper to an
 * editor, and otherwise the user's own data. With `hasExpired`, only the latter still has them.
 */
export function useExportOffer(circle: Circle, { hasExpired = false } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useCircle(circle.id).data?.membership.role;
  const isPaper = role !== undefined && isEditorRole(role) && !hasExpired;
  const scope = isPaper ? 'paper' : 'account';
  const offerScope = isPaper && circle.isSpecialEdition ? 'edition' : scope;
  return {
    icon: 'download-outline',
    title: t(`dataExport.${scope}.title`),
    subtitle: t(`dataExport.${offerScope}.expiryOffer`),
    onPress: () => navigation.navigate('DataExport', isPaper ? { circleId: circle.id } : {}),
  } as const;
}
