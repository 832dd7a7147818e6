import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Line, Svg } from "react-native-svg";
import Badge from "@/components/ui/Badge";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { createThemedStyles, radii, spacing, useColors } from "@/lib/theme";
import type { Ticket } from "@/lib/tickets/queries";
import { formatDateTime } from "@/lib/time";
import CompetitionHeading from "./CompetitionHeading";
import PosterStrip from "./PosterStrip";

const MAX_QR_SIZE = 264;

export default function TicketCard({
  ticket,
}: {
  ticket: Ticket;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const { competition, qrPayload, usedAt } = ticket;
  const qrSize = Math.min(MAX_QR_SIZE, width * 0.7);
  return (
    <Card>
      <PosterStrip competition={competition} />
      <CompetitionHeading competition={competition} overline={ticket.type} />
      <Svg height={2} width="100%">
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      </Svg>
      <View style={styles.stub}>
        <View
          accessible
          role="img"
          aria-label="Ticket QR code"
          style={styles.qrCode}
        >
          <QRCode
            value={qrPayload}
            size={qrSize}
            // Scanners need a margin of four modules, and the code is 21 modules wide.
            quietZone={(qrSize * 4) / 21}
            color={colors.black}
            backgroundColor={colors.white}
          />
        </View>
        <Text
          variant="subheading"
          isCentered
          selectable
          aria-label={[...qrPayload].join(" ")}
          style={styles.code}
        >
          {qrPayload.replace(/(.{4})(?=.)/g, "$1 ")}
        </Text>
        {usedAt ? (
          <Badge
            tone="warning"
            icon="checkCircle"
            label={`Used ${formatDateTime(usedAt, competition.timeZone)}`}
          />
        ) : (
          <Text variant="caption" color="muted" isCentered>
            Show this at the door
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stub: {
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  qrCode: {
    overflow: "hidden",
    marginBottom: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.white,
  },
  code: { letterSpacing: 3 },
}));
