import { Fragment, isValidElement } from 'react';
import { ScrollView, View } from 'react-native';

const ROWS_DRAWN = 12;

const drawn = (Part) => (!Part || isValidElement(Part) ? Part : <Part />);

/** Stands in for FlashList, which places its rows by measurements that only a phone can take. */
export function PlainList({ data, renderItem, ref: _ref, onLayout: _onLayout, ...props }: any) {
  return (
    <View style={[{ flex: 1 }, props.style]}>
      <ScrollView contentContainerStyle={props.contentContainerStyle}>
        <View style={props.ListHeaderComponentStyle}>{drawn(props.ListHeaderComponent)}</View>
        {data.length === 0 && drawn(props.ListEmptyComponent)}
        {data.slice(0, ROWS_DRAWN).map((item, index) => (
          <Fragment key={index}>
            {index > 0 && drawn(props.ItemSeparatorComponent)}
            <View>{renderItem({ item, index, target: 'Cell', extraData: props.extraData })}</View>
          </Fragment>
        ))}
        {drawn(props.ListFooterComponent)}
      </ScrollView>
    </View>
  );
}

/** Stands in for a sortable grid of one column, which is placed from the animation thread. */
export const PlainGrid = ({ data, renderItem, rowGap }: any) => (
  <View style={{ rowGap }}>
    {data.map((item, index) => (
      <View key={index}>{renderItem({ item, index })}</View>
    ))}
  </View>
);
