// A line of captioned tools, and the three that draw.
import Brush from 'lucide-react-native/icons/brush';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tool } from '../../features/covers/touches';
import { themedStyles } from '../../theme/useTheme';
import { IconButton } from '../IconButton';

const DRAWING_TOOLS = {
  box: { icon: SquareDashed, label: 'Box' },
  cover: { icon: EyeOff, label: 'Cover' },
  brush: { icon: Brush, label: 'Brush' },
};

export function ToolRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

export function ToolButton(props: ComponentProps<typeof IconButton>): ReactNode {
  const styles = useStyles();
  return <IconButton caption {...props} style={[styles.tool, props.isOn && styles.on]} />;
}

interface Props {
  tools: readonly Tool[];
  value: Tool;
  onChange: (tool: Tool) => void;
}

export function DrawingTools({ tools, value, onChange }: Props): ReactNode {
  return tools.map((tool) => (
    <ToolButton
      key={tool}
      {...DRAWING_TOOLS[tool]}
      role="radio"
      isOn={tool === value}
      onPress={() => onChange(tool)}
    />
  ));
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row' },
  tool: { flex: 1, minHeight: 50 },
  on: { backgroundColor: colours.tones.violet.wash },
}));
