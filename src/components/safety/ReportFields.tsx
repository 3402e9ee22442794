import type { Icon } from 'phosphor-react-native';
import { ChatSlashIcon } from 'phosphor-react-native/src/icons/ChatSlash';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_NOTE_LENGTH, type ReportFormValues } from '../../hooks/useReportForm';
import type { ReportReason } from '../../types/api.generated';
import { REASON_LABELS, REPORT_REASONS } from '../../utils/reportLabels';
import { AppPressable } from '../common/AppPressable';
import { ErrorText } from '../common/ErrorText';
import { FormTextField } from '../common/FormTextField';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { SelectionMark } from '../common/SelectionMark';

const REASON_ICONS: Record<ReportReason, Icon> = {
  spam: MegaphoneIcon,
  nudity: EyeSlashIcon,
  harassment: ChatSlashIcon,
  scam_link: LinkBreakIcon,
  other: DotsThreeCircleIcon,
};

type Props = {
  control: Control<ReportFormValues>;
};

export function ReportFields({ control }: Props) {
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <>
      <View role="radiogroup" aria-label="Reason">
        <MenuGroup>
          {REPORT_REASONS.map((reason) => (
            <AppPressable
              key={reason}
              role="radio"
              aria-checked={reason === field.value}
              onPress={() => field.onChange(reason)}
            >
              <MenuRow
                icon={REASON_ICONS[reason]}
                label={REASON_LABELS[reason]}
                trailing={<SelectionMark isSelected={reason === field.value} />}
              />
            </AppPressable>
          ))}
        </MenuGroup>
      </View>
      {!!fieldState.error?.message && <ErrorText message={fieldState.error.message} />}
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What should the moderators know?"
        maxCharacterCount={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
