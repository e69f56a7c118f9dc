// The in-app camera: viewfinder, torch, shutter and the way to the library.
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Zap from 'lucide-react-native/icons/zap';
import pLimit from 'p-limit';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { tapFeedback } from '../../lib/haptics';
import type { CameraTrouble, Shutter } from '../../lib/photos/types';
import { Viewfinder } from '../../lib/photos/Viewfinder';
import { prepareScanner } from '../../lib/scanner';
import { showProblem } from '../../lib/toast';
import { themedStyles } from '../../theme/useTheme';
import { IconButton, IconButtons } from '../IconButton';
import { fill, Row } from '../layout';
import { PhotoScreen } from '../PhotoScreen';
import { RaisedButton } from '../RaisedButton';
import { CameraBanner } from './CameraBanner';
import { ShutterButton } from './ShutterButton';

interface Props {
  title: string;
  onLeave: () => void;
  onShot: (uri: string) => void;
  onLibrary: () => void;
  /** Where PDFs can be taken in. */
  onFiles?: () => void;
  /** Asked before each shot. */
  mayShoot?: () => boolean;
  /** Waits for the shots that the camera has not handed over yet. */
  done?: { label: string; onPress: () => void };
  actions?: ReactNode;
  /** Above the shutter. */
  controls?: ReactNode;
  /** At the top of the viewfinder. */
  banners?: ReactNode;
  /** At the bottom of the viewfinder. */
  children?: ReactNode;
}

export function CameraStage(props: Props): ReactNode {
  const { onLibrary, onFiles, done } = props;
  const styles = useStyles();
  const shutter = useRef<Shutter>(null);
  const [shots] = useState(() => pLimit(1));
  const [camera, setCamera] = useState<{ hasTorch: boolean }>();
  const [trouble, setTrouble] = useState<CameraTrouble>();
  const [isTorchOn, setTorchOn] = useState(false);

  useEffect(prepareScanner, []);

  // Coming back from the settings tries again by itself.
  useEffect(() => {
    if (trouble !== 'blocked') return;
    const watch = AppState.addEventListener(
      'change',
      (state) => state === 'active' && setTrouble(undefined),
    );
    return () => watch.remove();
  }, [trouble]);

  function shoot(): void {
    if (props.mayShoot?.() === false) return;
    tapFeedback();
    shots(() => shutter.current?.shoot().then(props.onShot)).catch(showProblem);
  }

  function report(cause: CameraTrouble): void {
    setCamera(undefined);
    setTrouble(cause);
  }

  const afterShots = (action: () => void) => () => void shots(action);
  const footer = (
    <View style={styles.footer}>
      {props.controls}
      <Row gap="sm">
        <Row style={fill}>
          <IconButtons
            buttons={[
              { icon: Images, label: 'Library', onPress: onLibrary },
              onFiles && { icon: FileText, label: 'Files', onPress: onFiles },
            ]}
            style={fill}
          />
        </Row>
        <ShutterButton disabled={!camera} onPress={shoot} />
        <View style={fill}>
          {done && <RaisedButton {...done} onPress={afterShots(done.onPress)} />}
        </View>
      </Row>
    </View>
  );
  const actions = (
    <>
      {props.actions}
      {camera?.hasTorch && (
        <IconButton
          icon={Zap}
          label="Torch"
          isOn={isTorchOn}
          filled={isTorchOn}
          onPress={() => setTorchOn(!isTorchOn)}
        />
      )}
    </>
  );
  return (
    <PhotoScreen
      title={props.title}
      leave="close"
      onLeave={afterShots(props.onLeave)}
      actions={actions}
      footer={footer}
    >
      {!trouble && (
        <Viewfinder ref={shutter} isTorchOn={isTorchOn} onReady={setCamera} onTrouble={report} />
      )}
      <View style={styles.over}>
        {props.banners}
        {trouble && (
          <>
            <CameraBanner trouble={trouble} onRetry={() => setTrouble(undefined)} />
            <RaisedButton label="Choose photos" icon={Images} onPress={onLibrary} />
          </>
        )}
        <View style={styles.bottom}>{props.children}</View>
      </View>
    </PhotoScreen>
  );
}

const useStyles = themedStyles(({ column, spacing }) => ({
  over: { ...column(720), flex: 1, gap: spacing.md, padding: spacing.md },
  bottom: { flex: 1, justifyContent: 'flex-end' },
  footer: { ...column(480), gap: spacing.md },
}));
