import type { ReactElement } from "react";
import CardList from "@/components/ui/CardList";
import ChoiceRow from "@/components/ui/ChoiceRow";
import SectionHeading from "@/components/ui/SectionHeading";
import {
  COUNTRY_OPTIONS,
  selectCountry,
  type AreaFieldsProps,
} from "./area-fields";

export default function CountryFields(props: AreaFieldsProps): ReactElement {
  return (
    <>
      <SectionHeading title="Anywhere in" />
      <CardList>
        {COUNTRY_OPTIONS.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={label}
            isSelected={value === props.area.country}
            onPress={() => selectCountry(props, value)}
          />
        ))}
      </CardList>
    </>
  );
}
