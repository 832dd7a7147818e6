import type { ReactElement } from "react";
import HeartButton from "@/components/ui/HeartButton";
import type { Favourite } from "@/lib/favourites/favourites";
import { useIsFavourite, useSetFavourite } from "@/lib/favourites/queries";

interface FavouriteButtonProps extends Favourite {
  /** Read as "Favourite <subject>". */
  subject: string;
  isPlain?: boolean;
}

export default function FavouriteButton({
  subject,
  isPlain,
  ...favourite
}: FavouriteButtonProps): ReactElement {
  const isFavourite = useIsFavourite(favourite);
  const setFavourite = useSetFavourite();
  return (
    <HeartButton
      subject={subject}
      isPlain={isPlain}
      isSelected={isFavourite}
      onPress={() => setFavourite(favourite, !isFavourite)}
    />
  );
}
