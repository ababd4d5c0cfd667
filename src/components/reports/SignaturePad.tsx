import { useField } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, Keyboard, View } from 'react-native';
import type { Signature } from '../../types/api';
import { Button } from '../controls/Button';
import { Field } from '../forms/Field';
import { SIGNATURE_CANVAS, SignatureDrawing } from './SignatureDrawing';

type Stroke = Signature['strokes'][number];

function clampCoordinate(value: number, max: number): number {
  return Math.round(Math.min(Math.max(value, 0), max));
}

/** A drawing area bound to the enclosing Form's value `strokes`. */
export function SignaturePad(): ReactElement {
  const [{ value: strokes }, { error, touched }, { setValue }] = useField<Stroke[]>('strokes');
  const [padWidth, setPadWidth] = useState(SIGNATURE_CANVAS.width);
  const [visibleStroke, setVisibleStroke] = useState<Stroke>([]);
  // Several touch events can arrive before the next render.
  const strokeRef = useRef<Stroke>([]);
  // On Android, the location of a move is relative to whichever view is under the finger.
  const padOriginRef = useRef({ x: 0, y: 0 });

  function addPoint({ nativeEvent }: GestureResponderEvent): void {
    const scale = SIGNATURE_CANVAS.width / padWidth;
    const origin = padOriginRef.current;
    const x = clampCoordinate((nativeEvent.pageX - origin.x) * scale, SIGNATURE_CANVAS.width);
    const y = clampCoordinate((nativeEvent.pageY - origin.y) * scale, SIGNATURE_CANVAS.height);
    strokeRef.current = [...strokeRef.current, { x, y }];
    setVisibleStroke(strokeRef.current);
  }

  function startStroke(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    padOriginRef.current = { x: pageX - locationX, y: pageY - locationY };
    addPoint(event);
  }

  function endStroke(): void {
    void setValue([...strokes, strokeRef.current]);
    strokeRef.current = [];
    setVisibleStroke([]);
    Keyboard.dismiss();
  }

  return (
    <Field
      name="strokes"
      label="Sign with a finger"
      labelAccessory={
        <Button label="Clear" variant="plain" isCompact onPress={() => void setValue([])} />
      }
      error={touched ? error : undefined}
      hint="By signing, you confirm that the work in this report was done."
    >
      <View
        testID="signature-pad"
        onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={addPoint}
        onResponderRelease={endStroke}
        onResponderTerminate={endStroke}
      >
        <SignatureDrawing strokes={[...strokes, visibleStroke]} />
      </View>
    </Field>
  );
}
