import type { ReactElement } from "react";
import type { IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import type { AttentionItem } from "@/lib/attention/queries";
import { describeAttentionItem } from "@/lib/attention/wording";

const ICON_BY_KIND: Record<AttentionItem["kind"], IconName> = {
  invite: "hourglass",
  payment: "card",
  music: "music",
  questions: "question",
  waiver: "signature",
};

interface AttentionRowProps {
  item: AttentionItem;
  now: number;
  onPress(): void;
}

export default function AttentionRow({
  item,
  now,
  onPress,
}: AttentionRowProps): ReactElement {
  const { title, subtitle, isUrgent } = describeAttentionItem(item, now);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={
        <IconTile
          icon={ICON_BY_KIND[item.kind]}
          tone={isUrgent ? "danger" : "warning"}
        />
      }
      onPress={onPress}
    />
  );
}
