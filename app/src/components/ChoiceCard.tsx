import type { ReactElement } from 'react';
import Box from './Box';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Text from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  chosen: boolean;
  onPress: () => void;
}

export default function ChoiceCard({ icon, title, detail, chosen, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={title}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-tile border p-3 active:bg-field ${chosen ? 'border-primary' : 'border-line'}`}
    >
      <Box className="h-11 w-11 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} tone="primary" />
      </Box>
      <Box className="flex-1">
        <Text weight="bold">{title}</Text>
        <Text size="secondary" tone="muted">
          {detail}
        </Text>
      </Box>
      <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} tone={chosen ? 'primary' : 'muted'} />
    </Tappable>
  );
}
