import type { ReactNode } from 'react';
import { Image, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFakeMap } from './fakeMap/fakeMap';
import { useFakePrinter } from './fakePrinter';
import { useFakePush } from './fakePush';

const VISIBLE_NOTIFICATION_COUNT = 5;
const PRINTER_SWITCHES = [
  { title: 'Printer is on', faultWhenOff: 'unreachable' },
  { title: 'Bluetooth is on', faultWhenOff: 'bluetooth_off' },
  { title: 'Bluetooth is allowed', faultWhenOff: 'bluetooth_denied' },
] as const;

function StandInControls({ onClose }: { onClose: () => void }): ReactNode {
  const { fault, printouts } = useFakePrinter();
  const { permission, notifications, tapNotification } = useFakePush();
  const { canLoadTiles } = useFakeMap();
  const printout = printouts.at(-1);

  function openNotification(orderId: string | null): void {
    onClose();
    tapNotification?.(orderId);
  }

  return (
    <ScrollView className="bg-background" contentContainerStyle={styles.content}>
      <Button label="Back to the app" variant="tonal" onPress={onClose} />
      <RowGroup title="Stand-ins">
        {PRINTER_SWITCHES.map(({ title, faultWhenOff }) => (
          <SwitchRow
            key={title}
            title={title}
            value={fault !== faultWhenOff}
            onChange={(isOn) => useFakePrinter.setState({ fault: isOn ? null : faultWhenOff })}
          />
        ))}
        <SwitchRow
          title="Notifications are allowed"
          value={permission === 'granted'}
          onChange={(isOn) => useFakePush.setState({ permission: isOn ? 'granted' : 'denied' })}
        />
        <SwitchRow
          title="Map tiles load"
          value={canLoadTiles}
          onChange={(isOn) => useFakeMap.setState({ canLoadTiles: isOn })}
        />
      </RowGroup>
      <RowGroup title={`Notifications: ${notifications.length}`}>
        {notifications.slice(-VISIBLE_NOTIFICATION_COUNT).map(({ title, body, orderId }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={body}
            onPress={() => openNotification(orderId)}
          />
        ))}
      </RowGroup>
      <RowGroup title={`Printed labels: ${printouts.length}`}>
        {printout && (
          <Image
            aria-label="The last printed label"
            source={{ uri: printout.pngUri }}
            style={{ aspectRatio: printout.aspectRatio, marginVertical: 16 }}
          />
        )}
      </RowGroup>
    </ScrollView>
  );
}

/** A tab on the screen's edge that opens the stand-ins' switches and output. */
export function StandInPanel(): ReactNode {
  const panel = useDisclosure();
  return (
    <View style={styles.anchor}>
      <Touchable
        aria-label="Stand-ins"
        hitSlop={12}
        onPress={panel.open}
        className="bg-foreground"
        style={styles.tab}
      >
        <Icon name="construct" size={11} color="background" />
      </Touchable>
      <Modal visible={panel.isOpen} onRequestClose={panel.close}>
        <StandInControls onClose={panel.close} />
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', end: 0, top: '50%' },
  tab: {
    width: 14,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    opacity: 0.25,
  },
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: 12,
    padding: 16,
    paddingTop: 64,
  },
});
