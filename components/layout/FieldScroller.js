import {useRef} from 'react';
import {Platform, ScrollView, TextInput} from 'react-native';

const ROOM_FOR_SUGGESTIONS = 60;

/** A form's ScrollView. Android and browsers keep the focused field above the keyboard; iOS needs this. */
export default function FieldScroller(props) {
  const scroller = useRef(null);
  const view = useRef({offset: 0, height: 0});

  function revealFocusedField() {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scroller.current.getInnerViewRef(),
      (left, top, width, height) => {
        const y = top + height + ROOM_FOR_SUGGESTIONS - view.current.height;
        if (y > view.current.offset) {
          scroller.current?.scrollTo({y: Math.min(y, top)});
        }
      },
    );
  }

  const revealing = Platform.OS === 'ios' && {
    onScroll({nativeEvent}) {
      view.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({nativeEvent}) {
      view.current.height = nativeEvent.layout.height;
      revealFocusedField();
    },
    onFocus: revealFocusedField,
    onContentSizeChange: revealFocusedField,
  };
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...props}
      {...revealing}
    />
  );
}
