import {useImperativeHandle, useRef} from 'react';
import {Platform, ScrollView} from 'react-native';

const ROOM_FOR_SUGGESTIONS = 60;

function RevealingScroller(props) {
  const {ref, onScroll, onLayout, onContentSizeChange, ...rest} = props;
  const scroller = useRef(null);
  const view = useRef({offset: 0, height: 0, field: null}).current;
  useImperativeHandle(ref, () => scroller.current);

  function revealField() {
    view.field?.measureLayout(
      scroller.current.getInnerViewRef(),
      (left, top, width, height) => {
        const y = top + height + ROOM_FOR_SUGGESTIONS - view.height;
        if (y > view.offset) {
          scroller.current?.scrollTo({y: Math.min(y, top)});
        }
      },
    );
  }

  return (
    <ScrollView
      {...rest}
      ref={scroller}
      onScroll={(event) => {
        view.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={(event) => {
        view.height = event.nativeEvent.layout.height;
        revealField();
        onLayout?.(event);
      }}
      onContentSizeChange={(width, height) => {
        revealField();
        onContentSizeChange?.(width, height);
      }}
      onFocus={({target}) => {
        view.field = target;
        revealField();
      }}
      onBlur={({target}) => {
        if (view.field === target) {
          view.field = null;
        }
      }}
    />
  );
}

// Android and browsers scroll to the focused field when the keyboard takes its room.
const Scroller = Platform.OS === 'ios' ? RevealingScroller : ScrollView;

/** A ScrollView that keeps the focused field in view, and lets taps land while the keyboard is open. */
export default function FieldScroller(props) {
  return <Scroller keyboardShouldPersistTaps="handled" {...props} />;
}
