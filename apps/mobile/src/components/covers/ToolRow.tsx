// A line of captioned tools, and the three that draw.
import Brush from 'lucide-react-native/icons/brush';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactNode } from 'react';
import type { Tool } from '../../features/covers/touches';
import { themedStyles } from '../../theme/useTheme';
import { IconButtons, type IconButtonProps } from '../IconButton';
import { Row } from '../layout';

const DRAWING_TOOLS = {
  box: { icon: SquareDashed, label: 'Box' },
  cover: { icon: EyeOff, label: 'Cover' },
  brush: { icon: Brush, label: 'Brush' },
};

/** More tools than this need the screen's margins too. */
const ROOMY = 6;

export function Tools({ buttons }: { buttons: IconButtonProps[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row stretch style={buttons.length > ROOMY && styles.crowded}>
      <IconButtons
        buttons={buttons.map((tool) => ({ ...tool, style: [styles.tool, tool.isOn && styles.on] }))}
      />
    </Row>
  );
}

export function drawingTools(
  tools: Tool[],
  chosen: Tool,
  choose: (tool: Tool) => void,
): IconButtonProps[] {
  return tools.map((tool) => ({
    ...DRAWING_TOOLS[tool],
    role: 'radio',
    isOn: tool === chosen,
    onPress: () => choose(tool),
  }));
}

const useStyles = themedStyles(({ colours, spacing }) => ({
  crowded: { marginHorizontal: -spacing.md },
  tool: { flex: 1, minHeight: 50 },
  on: { backgroundColor: colours.tones.violet.wash },
}));
