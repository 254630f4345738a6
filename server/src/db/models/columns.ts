import {
  DataTypes,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelOptions,
} from "sequelize";
import { newId } from "#server/db/ids";

/** A model instance with these fields, of which only the `Needed` ones must be given to create it. */
export type Instance<Fields extends object, Needed extends keyof Fields> = Fields &
  Model<Fields, Pick<Fields, Needed> & Partial<Fields>>;

type Column = ModelAttributeColumnOptions;

// Constraints live in the migrations. Sequelize writes into a column's options, so none is shared.
export const id = (): Column => ({ type: DataTypes.TEXT, primaryKey: true, defaultValue: newId });
export const keyPart = (): Column => ({ type: DataTypes.TEXT, primaryKey: true });
export const text = (defaultValue?: string): Column => ({ type: DataTypes.TEXT, defaultValue });
export const textList = (): Column => ({ type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] });
export const flag = (defaultValue = false): Column => ({ type: DataTypes.BOOLEAN, defaultValue });
export const integer = (): Column => ({ type: DataTypes.INTEGER });
export const count = (): Column => ({ type: DataTypes.INTEGER, defaultValue: 0 });
export const time = (): Column => ({ type: DataTypes.DATE });
export const creationTime = (): Column => ({ type: DataTypes.DATE, defaultValue: DataTypes.NOW });

export const table = (tableName: string): ModelOptions => ({
  tableName,
  underscored: true,
  timestamps: false,
});
