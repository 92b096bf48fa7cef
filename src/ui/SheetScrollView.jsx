import { useState } from 'react'
import { ScrollView, View } from 'react-native'

/** The scrolling content of a BottomSheet. If all of it fits, a drag anywhere moves the sheet instead. */
export function SheetScrollView({ style, children }) {
  const [visibleHeight, setVisibleHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  const isOverflowing = Math.round(contentHeight) > Math.round(visibleHeight)
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={style}
      onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      {/* A touch that reaches react-native-modal's pan responder blocks native scrolling. */}
      <View onStartShouldSetResponder={() => isOverflowing}>{children}</View>
    </ScrollView>
  )
}
