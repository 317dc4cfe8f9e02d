import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from "@gorhom/bottom-sheet";
import {
  type ComponentProps,
  type ReactElement,
  useRef,
  useState,
} from "react";
import { View } from "react-native";

import { Sheet, type SheetProps } from "./sheet";
import { Loaded } from "./states";
import { SearchField } from "./text-field";

interface ResultsProps<Item> {
  /** Of the search field. */
  label: string;
  query: ComponentProps<
    typeof Loaded<{ search(text: string): Item[] }>
  >["query"];
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A sheet's height of rows; the rest are drawn as they near the screen. */
const FIRST_ROWS = 10;

function Results<Item>({
  label,
  query,
  renderItem,
  empty,
}: ResultsProps<Item>) {
  const [text, setText] = useState("");
  const list = useRef<BottomSheetFlatListMethods>(null);

  function handleText(typed: string) {
    setText(typed);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchField label={label} value={text} onChangeText={handleText} />
      <View className="-mx-5 flex-1">
        <Loaded query={query}>
          {({ search }) => (
            <BottomSheetFlatList
              ref={list}
              data={search(text)}
              // Keyed by position, so that a keystroke refills the rows instead of remounting them.
              keyExtractor={(_: Item, index: number) => String(index)}
              renderItem={({ item }: { item: Item }) => renderItem(item)}
              ListEmptyComponent={empty}
              initialNumToRender={FIRST_ROWS}
              windowSize={3}
              keyboardShouldPersistTaps="handled"
            />
          )}
        </Loaded>
      </View>
    </>
  );
}

/** A tall sheet for finding one of very many things. It opens with an empty field each time. */
export function SearchSheet<Item>({
  open,
  onClose,
  title,
  ...results
}: Pick<SheetProps, "open" | "onClose" | "title"> & ResultsProps<Item>) {
  return (
    <Sheet tall open={open} onClose={onClose} title={title}>
      <Results {...results} />
    </Sheet>
  );
}
