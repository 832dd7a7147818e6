import type { ReactElement } from "react";
import type { IconName } from "@/components/ui/Icon";
import IconTile from "@/components/ui/IconTile";
import ListRow from "@/components/ui/ListRow";
import type { AttentionItem } from "@/lib/attention/queries";
import { describeAttentionItem } from "@/lib/attention/wording";
import { joinParts } from "@/lib/text";
import { describeUploadProgress, useUpload } from "@/lib/uploads/entry-upload";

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
  usesFullNames: boolean;
  onPress(): void;
}

export default function AttentionRow({
  item,
  now,
  usesFullNames,
  onPress,
}: AttentionRowProps): ReactElement {
  const { title, subtitle, isUrgent } = describeAttentionItem(
    item,
    now,
    usesFullNames,
  );
  const upload = useUpload(
    item.kind === "music" ? { entryId: item.entryId, purpose: "music" } : null,
  );
  return (
    <ListRow
      title={title}
      subtitle={
        upload
          ? joinParts(describeUploadProgress(upload), upload.file.name)
          : subtitle
      }
      subtitleColor={upload?.error ? "danger" : "muted"}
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
