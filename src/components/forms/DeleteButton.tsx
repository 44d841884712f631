import { StyleSheet, View } from "react-native";

import { space } from "@/theme/tokens";

import { Button } from "../basics/Button";

export function DeleteButton(props: { label: string; onPress(): void }) {
  return (
    <View style={styles.container}>
      <Button {...props} icon="trash-outline" variant="danger" />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: space.lg } });
