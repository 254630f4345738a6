import { type ReactNode, useEffect } from "react";
import { useSearch } from "@/lib/api/feeds";
import { t } from "@/lib/i18n/translate";
import { DesignerStrip } from "@/pages/search/components/designer-strip/DesignerStrip";
import { rememberQuery } from "@/pages/search/recent-queries";
import { CardGrid } from "@/shared/paged-list/CardGrid";
import { renderShotCard } from "@/shared/shot/shot-card/ShotCard";
import { Notice } from "@/shared/ui/notice/Notice";

export const SearchResults = ({ query }: { query: string }): ReactNode => {
  const { shots, designers } = useSearch(query);
  useEffect(() => rememberQuery(query), [query]);
  return (
    <CardGrid
      list={shots}
      renderCard={renderShotCard}
      header={designers.length > 0 && <DesignerStrip designers={designers} />}
      empty={
        <Notice
          icon="search"
          title={t("search.noMatches", { query })}
          message={t("search.tryAgain")}
        />
      }
    />
  );
};
